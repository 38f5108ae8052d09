import React from 'react';
import { StyleSheet } from 'react-native';

import LinearGradient from 'react-native-linear-gradient';

import type { GradientProps } from '../components';

// Children of this legacy native view can be misplaced or crash on iOS, so it takes none.
const Gradient = ({ topColor, bottomColor }: GradientProps) => (
  <LinearGradient
    colors={[topColor, bottomColor]}
    pointerEvents="none"
    style={StyleSheet.absoluteFill}
  />
);

export default Gradient;
