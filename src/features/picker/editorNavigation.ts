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
  'Combine',
] satisfies (keyof RootStackParams)[];

/** Opens the editor in place of the screens that set its file up, so Back skips them. */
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
