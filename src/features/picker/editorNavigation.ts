import {
  CommonActions,
  type NavigationAction,
  type NavigationState,
} from '@react-navigation/native';
import type { RootStackParams } from '../../navigation/routes';

const SELECTION_ROUTE_NAMES: readonly string[] = [
  'TechniquePicker',
  'HelpIndex',
  'HelpTopic',
] satisfies (keyof RootStackParams)[];

/** Opens the editor in place of the screens on which its technique was chosen, so Back skips them. */
export function createOpenEditorAction(
  state: NavigationState,
  fileId: string,
): NavigationAction {
  const routes = [
    ...state.routes.filter(({ name }) => !SELECTION_ROUTE_NAMES.includes(name)),
    { name: 'Editor', params: { fileId } },
  ];
  return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
}
