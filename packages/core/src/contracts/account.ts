import { z } from 'zod';
import { plainDigits } from '../rules/schedule';
import { accountEmailSchema, emailSchema } from './email';
import { typedLine } from './text';
import { timeZoneSchema } from './time-zone';

const passwordSchema = z.string('Enter a password')
  .max(200, 'A password can have at most 200 characters')
  .normalize('NFC');
const ownPasswordSchema = passwordSchema.min(1, 'Enter your password');
const newPasswordSchema = passwordSchema.min(8, 'Use at least 8 characters');
const displayNameSchema = typedLine('Name', { min: 1, max: 60 });

const mailedCodeSchema = z.string('Enter the code from the e-mail')
  .overwrite(code => plainDigits(code).replace(/[\s-]/g, ''))
  .regex(/^\d{8}$/, 'Enter the 8 digits from the e-mail');

export const signInSchema = z.object({ email: accountEmailSchema, password: ownPasswordSchema });

export const registerSchema = z.object({
  email: emailSchema,
  password: newPasswordSchema,
  displayName: displayNameSchema.optional(),
  timeZone: timeZoneSchema.optional(),
});

export const resetRequestSchema = z.object({ email: emailSchema });
export const resetCompletionSchema = resetRequestSchema.extend({ code: mailedCodeSchema, password: newPasswordSchema });
export const emailConfirmationSchema = z.object({ code: mailedCodeSchema });

export const passwordChangeSchema = z.object({ password: ownPasswordSchema, newPassword: newPasswordSchema });
export const emailChangeSchema = z.object({ email: emailSchema, password: ownPasswordSchema });
export const accountDeletionSchema = z.object({ password: ownPasswordSchema });

export const profileSchema = z.object({
  displayName: displayNameSchema,
  timeZone: timeZoneSchema,
  notifications: z.boolean('Must be true or false'),
  pushToken: typedLine('Push token', { min: 1, max: 512 }).nullable(),
});

export const userSchema = z.object({
  id: z.string(),
  email: z.string(),
  emailConfirmed: z.boolean(),
  displayName: z.string(),
  timeZone: z.string(),
  pushToken: z.string().nullable(),
  notifications: z.boolean(),
  createdAt: z.string(),
});

export const mailStateSchema = z.object({ canSend: z.boolean() });

export const sessionSchema = z.object({ token: z.string(), user: userSchema });

export type SignInInput = z.output<typeof signInSchema>;
export type RegisterInput = z.output<typeof registerSchema>;
export type ResetCompletion = z.output<typeof resetCompletionSchema>;
export type PasswordChange = z.output<typeof passwordChangeSchema>;
export type EmailChange = z.output<typeof emailChangeSchema>;
export type ProfileChanges = Partial<z.output<typeof profileSchema>>;
export type MailState = z.output<typeof mailStateSchema>;
export type User = z.output<typeof userSchema>;
export type Session = z.output<typeof sessionSchema>;
