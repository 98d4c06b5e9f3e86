import { Image } from 'expo-image';
import React from 'react';

interface LogoProps {
  size: number;
}

/** The app's mark, as a decorative image. */
const Logo: React.FC<LogoProps> = ({ size }) => (
  <Image
    source={require('@/assets/logo.png')}
    style={{ width: size, height: size }}
  />
);

export default Logo;
