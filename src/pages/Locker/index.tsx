import React from 'react';

import LockerIntro from './LockerIntro';

const LockerPage: React.FC = () => <LockerIntro />;

export default LockerPage;
