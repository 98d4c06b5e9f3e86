import type React from 'react';

const LockerGuard: React.FC<React.PropsWithChildren> = ({ children }) =>
  children;

export default LockerGuard;
