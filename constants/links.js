// Plain JavaScript, since the build's configuration reads it too.
module.exports = { LINK_SCHEME: "carfinder" };
