import { formatAmount, kurus, LIMITS } from '@garson/domain';
import * as z from 'zod';
import { oneLine } from './one-line';

export const id = z.string().regex(/^[\w-]{1,64}$/, 'Geçersiz kimlik.');

export const clientId = z.guid('Geçerli bir UUID olmalı.').toLowerCase();

/** Epoch milliseconds. */
export const time = z.int().min(0);

export const businessDate = z.iso.date('Tarih YYYY-AA-GG biçiminde olmalı.');

/** Any amount in a result. */
export const money = z.int().transform(kurus);

/** An amount that a person enters, in kuruş. */
export function amountBetween(
  min: number,
  max: number,
): z.ZodPipe<z.ZodInt, z.ZodTransform<ReturnType<typeof kurus>, number>> {
  return z
    .int('Tutar kuruş cinsinden bir tam sayı olmalı.')
    .min(min, min === 1 ? 'Tutar sıfırdan büyük olmalı.' : `Tutar en az ${formatAmount(kurus(min))} olmalı.`)
    .max(max, `Tutar en çok ${formatAmount(kurus(max))} olabilir.`)
    .transform(kurus);
}

export const amount = amountBetween(0, LIMITS.amount);
export const positiveAmount = amountBetween(1, LIMITS.amount);
export const price = amountBetween(0, LIMITS.price);

/** One line of typed text. */
export function text(maxLength: number): z.ZodString {
  return z.string().overwrite(oneLine).max(maxLength, `En çok ${maxLength} karakter yazılabilir.`);
}

export const name = text(LIMITS.nameLength).min(1, 'Boş bırakılamaz.');
export const note = text(LIMITS.noteLength);
export const reason = note.min(1, 'Bir neden yazın.');

export const qty = z
  .int('Adet tam sayı olmalı.')
  .min(1, 'Adet en az 1 olmalı.')
  .max(LIMITS.qty, `Adet en çok ${LIMITS.qty} olabilir.`);
export const course = z.int().min(1).max(LIMITS.courses);

/** A password or PIN as typed to be checked. The rules for choosing one are stricter. */
export const secret = z.string().max(LIMITS.passwordLength);

/** A manager's consent to one command. The write path checks it before the handler runs. */
export const approval = z.object({ userId: id, pin: secret }).optional();

export const lineIds = z.array(id).min(1).max(LIMITS.linesPerOrder);

/** Some units of some of a bill's lines. */
export const lineUnits = z
  .array(z.object({ lineId: id, qty }))
  .min(1, 'En az bir ürün seçin.')
  .max(LIMITS.linesPerOrder)
  .refine((lines) => new Set(lines.map(({ lineId }) => lineId)).size === lines.length, 'Aynı satır iki kez seçilemez.');

export const person = z.object({ id, name: z.string() });

export const nothing = z.object({});

/** A file to save, as base64. */
export const download = z.object({ fileName: z.string(), content: z.string() });
