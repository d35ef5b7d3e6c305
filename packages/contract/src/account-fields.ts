import { businessCodeProblem, passwordProblem, pinProblem, usernameProblem } from '@garson/domain';
import * as z from 'zod';
import { oneLine } from './one-line';

/** The rule is the domain's, so that a form can show the same sentence before anything is sent. */
function heldTo(problemOf: (value: string) => string | undefined, schema = z.string()): z.ZodString {
  return schema.superRefine((value, context) => {
    const message = problemOf(value);
    if (message) context.addIssue({ code: 'custom', message });
  });
}

export const businessCode = heldTo(businessCodeProblem, z.string().overwrite(oneLine));
export const username = heldTo(usernameProblem, z.string().overwrite(oneLine));
export const newPassword = heldTo(passwordProblem);
export const newPin = heldTo(pinProblem);
