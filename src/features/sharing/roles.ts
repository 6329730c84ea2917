import type { GuestRole, Role } from '../../domain/types';

export const GUEST_ROLES: readonly GuestRole[] = ['editor', 'viewer'];

export const ROLE_LABELS: Record<Role, string> = {
  owner: 'Owner',
  editor: 'Editor',
  viewer: 'Viewer',
};

export const ROLE_DESCRIPTIONS: Record<GuestRole, string> = {
  editor: 'Can add and change entries',
  viewer: 'Can only read',
};
