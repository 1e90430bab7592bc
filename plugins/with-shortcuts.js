const fs = require("node:fs/promises");
const path = require("node:path");

const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withMainActivity,
  withStringsXml,
} = require("expo/config-plugins");

const SHORTCUTS = { park: "Park here", guide: "Guide me" };

const shortcutsXml = ({ scheme, android }) => `<?xml version="1.0" encoding="utf-8"?>
<shortcuts xmlns:android="http://schemas.android.com/apk/res/android">
${Object.keys(SHORTCUTS)
  .map(
    (
      id,
    ) => `  <shortcut android:shortcutId="${id}" android:icon="@mipmap/ic_launcher" android:shortcutShortLabel="@string/shortcut_${id}">
    <intent android:action="android.intent.action.VIEW" android:data="${scheme}://${id}" android:targetPackage="${android.package}" android:targetClass="${android.package}.MainActivity" />
  </shortcut>`,
  )
  .join("\n")}
</shortcuts>
`;

// Android starts the activity with its old intent again from Recents and after a kill, which would park a second time.
const FORGET_OLD_LINK =
  "if (savedInstanceState != null || (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0) intent.data = null";

function forgetOldLink(mod) {
  const { contents } = mod.modResults;
  if (contents.includes(FORGET_OLD_LINK)) return mod;
  if (!contents.includes("super.onCreate(")) throw new Error("MainActivity has no super.onCreate( to come before.");
  mod.modResults.contents = contents.replace("super.onCreate(", `${FORGET_OLD_LINK}\n    super.onCreate(`);
  return mod;
}

function addLabels(mod) {
  const labels = Object.entries(SHORTCUTS).map(([id, value]) =>
    AndroidConfig.Resources.buildResourceItem({ name: `shortcut_${id}`, value }),
  );
  mod.modResults = AndroidConfig.Strings.setStringItem(labels, mod.modResults);
  return mod;
}

function declareShortcuts(mod) {
  const activity = AndroidConfig.Manifest.getMainActivityOrThrow(mod.modResults);
  const others = (activity["meta-data"] ?? []).filter(({ $ }) => $["android:name"] !== "android.app.shortcuts");
  activity["meta-data"] = [
    ...others,
    { $: { "android:name": "android.app.shortcuts", "android:resource": "@xml/shortcuts" } },
  ];
  return mod;
}

async function writeShortcuts(mod) {
  const folder = path.join(mod.modRequest.platformProjectRoot, "app/src/main/res/xml");
  await fs.mkdir(folder, { recursive: true });
  await fs.writeFile(path.join(folder, "shortcuts.xml"), shortcutsXml(mod));
  return mod;
}

/** Puts Park here and Guide me on a long press of Android's icon. */
module.exports = (config) =>
  withDangerousMod(
    withAndroidManifest(withStringsXml(withMainActivity(config, forgetOldLink), addLabels), declareShortcuts),
    ["android", writeShortcuts],
  );
