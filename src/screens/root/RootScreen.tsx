import { useAtomValue } from 'jotai/react';
import type { ReactElement } from 'react';

import { HomeScreen } from '../home/HomeScreen';
import { RecoveryScreen } from '../recovery/RecoveryScreen';
import { WelcomeScreen } from '../welcome/WelcomeScreen';
import { rootViewAtom } from './rootViewAtom';

export function RootScreen(): ReactElement {
  switch (useAtomValue(rootViewAtom)) {
    case 'recovery':
      return <RecoveryScreen />;
    case 'welcome':
      return <WelcomeScreen />;
    case 'home':
      return <HomeScreen />;
  }
}
