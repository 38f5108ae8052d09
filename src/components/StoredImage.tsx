import { useState, type ReactNode } from 'react';
import { Image, StyleSheet } from 'react-native';

import { usePlatform } from '../context/applicationContext';

interface StoredImageProps {
  path: string;
  /** Accessible name. Leave it out for a decorative image. */
  label?: string;
  resizeMode?: 'cover' | 'contain';
  /** Shown if the file is missing or unreadable. */
  fallback: ReactNode;
}

/** Fills its parent with the image file at `path`. */
const StoredImage = ({
  path,
  label,
  resizeMode = 'cover',
  fallback,
}: StoredImageProps) => {
  const uri = usePlatform().files.getImageUri(path);
  // Recycled list cells keep their state, so this holds the URI rather than a flag.
  const [failedUri, setFailedUri] = useState<string | null>(null);

  if (failedUri === uri) {
    return fallback;
  }
  // `resizeMethod` makes Android decode at the displayed size instead of the full 2048 pixels.
  return (
    <Image
      source={{ uri }}
      accessible={label !== undefined}
      aria-label={label}
      resizeMode={resizeMode}
      resizeMethod="resize"
      style={StyleSheet.absoluteFill}
      onError={() => setFailedUri(uri)}
    />
  );
};

export default StoredImage;
