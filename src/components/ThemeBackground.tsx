import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { usePlatform } from '../context/applicationContext';
import { useTheme } from '../hooks/useTheme';
import FadeInView from './FadeInView';

/** The page gradient. A new theme fades in over the previous one. */
const ThemeBackground = () => {
  const { Gradient } = usePlatform();
  const theme = useTheme();
  const [layers, setLayers] = useState({ lower: theme, upper: theme });
  if (layers.upper !== theme) {
    setLayers({ lower: layers.upper, upper: theme });
  }

  return (
    <>
      <Gradient
        topColor={layers.lower.page}
        bottomColor={layers.lower.pageEnd}
      />
      {layers.lower !== theme && (
        <FadeInView key={theme.name} style={StyleSheet.absoluteFill}>
          <Gradient topColor={theme.page} bottomColor={theme.pageEnd} />
        </FadeInView>
      )}
    </>
  );
};

export default ThemeBackground;
