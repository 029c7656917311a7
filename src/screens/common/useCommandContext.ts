import { useStore } from 'jotai/react';
import { useMemo } from 'react';

import { useServices } from '../../services/ServicesContext';
import type { CommandContext } from '../../state/commandContext';

export function useCommandContext(): CommandContext {
  const store = useStore();
  const services = useServices();
  return useMemo(() => ({ store, services }), [store, services]);
}
