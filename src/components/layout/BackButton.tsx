import { useNavigation } from '@react-navigation/native';
import { CaretLeftIcon } from 'phosphor-react-native/src/icons/CaretLeft';

import { IconButton } from '@/src/components/ui/IconButton';

export function BackButton() {
  const navigation = useNavigation();
  return <IconButton icon={CaretLeftIcon} label="Back" onPress={() => navigation.goBack()} />;
}
