import type { ImageRequireSource } from 'react-native';

const imagesByPath = import.meta.glob<ImageRequireSource>(
  '../../src/assets/map/*.png',
  { eager: true, import: 'default' },
);

/** Metro chooses an image's density variant, whereas Vite imports only the 1x file. */
export function getImageSourceSet(
  image: ImageRequireSource,
): string | undefined {
  const path = Object.keys(imagesByPath).find(
    key => imagesByPath[key] === image,
  );
  return path && `${imagesByPath[path.replace('.png', '@3x.png')]} 3x`;
}
