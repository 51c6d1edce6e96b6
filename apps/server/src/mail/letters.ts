import type { Language } from '@lowtide/contract';
import type { Mail } from './mailer';
import type { Deliveries } from './outbox';

type Letter = Omit<Mail, 'to'>;

interface Letters {
  code(code: string): Letter;
  invitation(invitation: Deliveries['invitation']): Letter;
}

/** Plain text only, so that no name can become markup. */
export const letters: Record<Language, Letters> = {
  en: {
    code: (code) => ({
      subject: 'Your Lowtide code',
      text: `Your code is ${code}\n\nIt works once, for ten minutes. If you did not ask for it, you can ignore this e-mail.`,
    }),
    invitation: ({ inviter, location, email }) => ({
      subject: 'You are invited to share a charger on Lowtide',
      text: `${inviter} invites you to "${location}" on Lowtide. You will see its prices and sessions, and can start and stop charging.\n\nOpen the Lowtide app, choose "Sign in", enter ${email} and choose "E-mail me a code". You need no password.`,
    }),
  },
  sv: {
    code: (code) => ({
      subject: 'Din kod till Lowtide',
      text: `Din kod är ${code}\n\nDen fungerar en gång, i tio minuter. Om du inte har bett om den kan du bortse från det här mejlet.`,
    }),
    invitation: ({ inviter, location, email }) => ({
      subject: 'Du är inbjuden att dela en laddare i Lowtide',
      text: `${inviter} bjuder in dig till ”${location}” i Lowtide. Du får se priser och laddningar, och kan starta och stoppa laddningen.\n\nÖppna Lowtide-appen, välj ”Logga in”, ange ${email} och välj ”Mejla mig en kod”. Du behöver inget lösenord.`,
    }),
  },
};
