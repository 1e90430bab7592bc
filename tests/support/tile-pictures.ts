// Plain sea-blue squares, as real encoders write them.
const picture = (base64) => Buffer.from(base64, "base64");

export const DOT_PNG = picture(
  "iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAIAAACQd1PeAAAADElEQVR4nGNYdfk+AASHAl0vf30xAAAAAElFTkSuQmCC",
);
export const DOT_GIF = picture("R0lGODdhAQABAIEAAKrT3wAAAAAAAAAAACwAAAAAAQABAAAIBAABBAQAOw==");
export const DOT_WEBP = picture("UklGRh4AAABXRUJQVlA4TBEAAAAvAAAAAAfQ6ar2u/+BiOh/AAA=");
export const LOSSLESS_WEBP = picture("UklGRi4AAABXRUJQVlA4TCIAAAAv/8F/AAfQ6ar2u/8BgUCyv/cMRfQ/4z//+c9//vOf//wf");
export const LOSSY_WEBP = picture(
  "UklGRkYAAABXRUJQVlA4IDoAAACQAwCdASpAAEAAPm02mUkkIyKhIggAgA2JaQAAEZ9x1gArxCmAAP7zwmf3Sfqf6L/6+8odiiEAAAAA",
);
export const ALPHA_WEBP = picture(
  "UklGRnAAAABXRUJQVlA4WAoAAAAQAAAAPwAAPwAAQUxQSBAAAAABB1DAiAgACeH/ey2i/6kfVlA4IDoAAACQAwCdASpAAEAAPm02mUkkIyKhIggAgA2JaQAAEZ9x1gArxCmAAP7zwmf3Sfqf6L/6+8odiiEAAAAA",
);
