import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import type { LogoPicker } from '../logoPicker';

const MAX_LOGO_SIZE_PX = 600;

export const expoLogoPicker: LogoPicker = {
  async pickLogo() {
    // The system's picker needs no permission. Cropping would force a square on iOS.
    const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
    if (!assets?.[0]) return null;

    // The decoded image's size has the EXIF rotation applied.
    const context = ImageManipulator.manipulate(assets[0].uri);
    const { width, height } = await context.renderAsync();
    if (Math.max(width, height) > MAX_LOGO_SIZE_PX) {
      context.resize(width > height ? { width: MAX_LOGO_SIZE_PX } : { height: MAX_LOGO_SIZE_PX });
    }
    const image = await context.renderAsync();
    const { uri } = await image.saveAsync({ format: SaveFormat.PNG });
    return { uri, mimeType: 'image/png' };
  },
};
