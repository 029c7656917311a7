import { useServices } from '../../services/ServicesContext';

export function useFontScale(): number {
  const { textScale } = useServices();
  return textScale.useFontScale();
}
