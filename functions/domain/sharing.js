import { z } from 'zod';
import { emailSchema } from './account.js';

/** The roles that an owner can give. */
export const MEMBER_ROLES = ['viewer', 'editor'];
/** Members, invitations and join requests of one trip, together. */
export const MAX_MEMBER_COUNT = 50;

/** `shareLinks/{tripId}` before its first write. */
export const DEFAULT_SHARE_LINK = { shareToken: null, url: null, includesCosts: false };

export const memberRoleSchema = z.enum(MEMBER_ROLES);

export const invitationSchema = z.object({ email: emailSchema, role: memberRoleSchema });
