import { createSharingService } from './services/createSharingService.js';

export function createSharingServices({ adapters }) {
  return { sharingService: createSharingService(adapters.backend) };
}
