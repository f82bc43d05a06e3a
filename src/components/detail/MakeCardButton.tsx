import { useNavigation } from '@react-navigation/native';
import { ImageIcon } from 'phosphor-react-native/src/icons/Image';

import { IconButton } from '@/src/components/ui/IconButton';
import { useCardLauncher } from '@/src/hooks/useCardLauncher';
import type { RootNavigation } from '@/src/types/navigation';

/** Returns to the editor when this screen was opened from it, and starts a card otherwise. */
export function MakeCardButton({ workoutId }: { workoutId: string }) {
  const navigation = useNavigation<RootNavigation>();
  const launchCard = useCardLauncher();

  function openEditor(): void {
    // A second tap can arrive while the screen is still sliding away.
    if (!navigation.isFocused()) return;
    const { routes, index } = navigation.getState();
    if (routes[index - 1]?.name === 'CardEditor') navigation.goBack();
    else launchCard(workoutId);
  }

  return <IconButton icon={ImageIcon} label="Make a card" onPress={openEditor} />;
}
