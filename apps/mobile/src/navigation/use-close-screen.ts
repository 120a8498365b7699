import { CommonActions, useRoute } from '@react-navigation/native';
import { useAppNavigation } from './routes';

/**
 * Returns a function that closes the calling screen, for use after a request. `goBack` would close
 * whichever screen is on top by then, after Back or a notification tap.
 */
export function useCloseScreen(): () => void {
  const navigation = useAppNavigation();
  const route = useRoute();

  return () => {
    const state = navigation.getState();
    const isOpen = state.routes.some(({ key }) => key === route.key);
    if (isOpen) navigation.dispatch({ ...CommonActions.goBack(), target: state.key });
  };
}
