import { can, type Permission } from '@garson/domain';
import { useSession } from './useSession';

export function useCan(permission: Permission): boolean {
  return can(useSession().user.role, permission);
}
