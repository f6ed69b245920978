import { parseArgs } from 'node:util';

import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { ValidationError, object, string } from 'yup';

import { createCompany } from '@/domain/company/createCompany';
import { resolveTimeZone } from '@/domain/time/resolveTimeZone';
import { accountEmailSchema } from '@/domain/users/accountEmailSchema';
import { MAX_NAME_LENGTH } from '@/domain/validation/limits';
import { createFirebaseServices } from '@/functions/src/firebase/createFirebaseServices';

const USAGE =
  'Usage: npm run create-company -- --project <Firebase project id> --name <company name> --timezone <IANA name> --owner-name <full name> --owner-email <email>';

const requiredText = string().trim().required().max(MAX_NAME_LENGTH);

const optionsSchema = object({
  project: requiredText.label('--project'),
  name: requiredText.label('--name'),
  timezone: requiredText
    .transform(resolveTimeZone)
    .required('--timezone must be an IANA name, such as America/New_York'),
  'owner-name': requiredText.label('--owner-name'),
  'owner-email': requiredText.label('--owner-email').test({
    message: '--owner-email must be a valid email',
    skipAbsent: true,
    test: (email) => accountEmailSchema.isValidSync(email),
  }),
});

async function runCommand(): Promise<void> {
  const { values } = parseArgs({
    options: {
      help: { type: 'boolean' },
      project: { type: 'string' },
      name: { type: 'string' },
      timezone: { type: 'string' },
      'owner-name': { type: 'string' },
      'owner-email': { type: 'string' },
    },
  });
  if (values.help) return console.log(USAGE);

  const options = optionsSchema.validateSync(values, { abortEarly: false });
  const ownerEmail = accountEmailSchema.cast(options['owner-email']);
  const app = initializeApp({ projectId: options.project });
  const result = await createCompany(createFirebaseServices(app), {
    name: options.name,
    timezone: options.timezone,
    ownerName: options['owner-name'],
    ownerEmail,
  });
  if (!result.ok) {
    throw new Error(
      `${ownerEmail} is already a member of a company. Use another --owner-email.`
    );
  }

  const { id, name } = result.company;
  console.log(
    result.isNew
      ? `Created ${name} (${id}) with the owner ${ownerEmail}.`
      : `${ownerEmail} already owns ${name} (${id}). Nothing changed.`
  );
  const resetLink = await getAuth(app).generatePasswordResetLink(ownerEmail);
  console.log(`The owner sets a password at this link:\n${resetLink}`);
}

runCommand().catch((error: unknown) => {
  console.error(
    ValidationError.isError(error)
      ? [...error.errors, USAGE].join('\n')
      : String(error)
  );
  process.exitCode = 1;
});
