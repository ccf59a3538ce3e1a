export const ROLE_ICONS = { viewer: 'eye-outline', editor: 'create-outline' };
