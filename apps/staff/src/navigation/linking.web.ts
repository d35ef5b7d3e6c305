import type { LinkingOptions } from '@react-navigation/native';
import type { StackParams } from './routes';

/** The browser's back button steps through the screens, but the address stays put, so a reload starts at home. */
export const linking: LinkingOptions<StackParams> | undefined = {
  prefixes: [],
  getPathFromState: () => '/',
  getStateFromPath: () => undefined,
};
