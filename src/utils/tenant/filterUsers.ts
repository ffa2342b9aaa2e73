import type { TenantUser, UserFilter } from '@/types/tenant';
import { foldText } from '@/utils/subscribers/searchText';

/** Keeps the members of `group` whose name or email holds every word of `searchText`. */
export function filterUsers(users: TenantUser[], { searchText, group }: UserFilter): TenantUser[] {
  const words = foldText(searchText).split(/\s+/);
  return users.filter((user) => {
    const searchKey = foldText(`${user.name} ${user.email}`);
    return (
      (group === undefined || user.groups.includes(group)) && words.every((word) => searchKey.includes(word))
    );
  });
}
