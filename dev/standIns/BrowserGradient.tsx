import type { GradientProps } from '../../src/platform/components';

const BrowserGradient = ({ topColor, bottomColor }: GradientProps) => {
  const style = {
    position: 'absolute',
    inset: 0,
    pointerEvents: 'none',
    background: `linear-gradient(${topColor}, ${bottomColor})`,
  } as const;
  return <div style={style} />;
};

export default BrowserGradient;
