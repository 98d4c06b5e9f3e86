import type React from 'react';

const MiniPlayer: React.FC = () => null;

export default MiniPlayer;
