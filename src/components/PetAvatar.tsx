import type { LucideIcon } from 'lucide-react-native';
import Bird from 'lucide-react-native/icons/bird';
import Cat from 'lucide-react-native/icons/cat';
import Dog from 'lucide-react-native/icons/dog';
import PawPrint from 'lucide-react-native/icons/paw-print';
import Rabbit from 'lucide-react-native/icons/rabbit';
import type { ReactElement } from 'react';
import { Image } from 'react-native';

import { useServices } from '../services/ServicesContext';
import type { Tone } from '../theme/tones';
import { IconTile } from './IconTile';

type PetAvatarProps = { species: string | undefined; photoUri?: string; size: number };

const SPECIES_STYLES = new Map<string | undefined, { icon: LucideIcon; tone: Tone }>([
  ['dog', { icon: Dog, tone: 'warning' }],
  ['cat', { icon: Cat, tone: 'info' }],
  ['rabbit', { icon: Rabbit, tone: 'appeal' }],
  ['bird', { icon: Bird, tone: 'accent' }],
]);

export function PetAvatar({ species, photoUri, size }: PetAvatarProps): ReactElement {
  const { fileStore } = useServices();
  const source =
    photoUri && fileStore.getImageSource(fileStore.getFileUri('attachments', photoUri));
  if (source) {
    return (
      <Image
        aria-hidden
        source={source}
        resizeMethod="resize"
        style={{ width: size, height: size, borderRadius: size / 2 }}
      />
    );
  }
  const { icon = PawPrint, tone = 'accent' } =
    SPECIES_STYLES.get(species?.trim().toLowerCase()) ?? {};
  return <IconTile icon={icon} tone={tone} size={size} isRound />;
}
