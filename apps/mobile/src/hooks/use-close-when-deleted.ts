import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

/** Leaves the screen once its subject has been deleted, on this phone or on another. */
export function useCloseWhenDeleted(isDeleted: boolean) {
  const navigation = useNavigation();
  useEffect(() => {
    if (isDeleted) navigation.goBack();
  }, [isDeleted, navigation]);
}
