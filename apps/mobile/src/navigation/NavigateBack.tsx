import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactNode } from 'react';
import { useAppNavigation } from './routes';

/** Closes a screen that no longer applies, such as the editor of a deleted item. */
export function NavigateBack(): ReactNode {
  const navigation = useAppNavigation();
  useFocusEffect(useCallback(() => navigation.goBack(), [navigation]));
  return null;
}
