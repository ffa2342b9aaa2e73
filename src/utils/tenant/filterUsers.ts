import type { TenantUser, UserFilter } from '@/types/tenant';

function buildSearchKey(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Keeps the members of `group` whose name or email holds every word of `searchText`, ignoring accents. */
export function filterUsers(users: TenantUser[], { searchText, group }: UserFilter): TenantUser[] {
  const words = buildSearchKey(searchText).split(/\s+/);
  return users.filter((user) => {
    const searchKey = buildSearchKey(`${user.name} ${user.email}`);
    return (
      (group === undefined || user.groups.includes(group)) && words.every((word) => searchKey.includes(word))
    );
  });
}
