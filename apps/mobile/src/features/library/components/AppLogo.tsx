import { Image } from 'react-native';

const CORNER_RATIO = 0.22;

interface AppLogoProps {
  size: number;
}

export function AppLogo({ size }: AppLogoProps) {
  return (
    <Image
      aria-hidden
      source={require('../../../../assets/icons/icon.png')}
      style={{ width: size, height: size, borderRadius: size * CORNER_RATIO }}
    />
  );
}
