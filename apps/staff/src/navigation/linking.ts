import type { LinkingOptions } from '@react-navigation/native';
import type { StackParams } from './routes';

/** No link opens a screen. */
export const linking: LinkingOptions<StackParams> | undefined = undefined;
