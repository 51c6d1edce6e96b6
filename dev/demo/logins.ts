const password = 'lowtide-demo';

export const demoLogins = {
  owner: { email: 'owner@example.com', password, displayName: 'Demo Owner' },
  member: { email: 'member@example.com', password, displayName: 'Demo Member' },
};
