// Anyone can trigger these e-mails for any address, so they contain no text from the request.
import { CODE_LIFETIME_MINUTES } from '@hongdee/contract/limits';
import type { Locale } from '@hongdee/contract/locales';

import type { EmailMessage } from '../emails/email-sender';

export interface Recipient {
  email: string;
  locale: Locale;
}

type EmailTexts = Record<Locale, { subject: string; paragraphs: string[] }>;

function buildEmail({ email, locale }: Recipient, texts: EmailTexts): EmailMessage {
  const { subject, paragraphs } = texts[locale];
  return { to: email, subject, text: paragraphs.join('\n\n') };
}

export function buildVerificationEmail(recipient: Recipient, code: string): EmailMessage {
  return buildEmail(recipient, {
    th: {
      subject: 'รหัสยืนยันอีเมลสำหรับแอปห้องดี',
      paragraphs: [
        `รหัสยืนยันอีเมลของคุณคือ ${code}`,
        `กรอกรหัสนี้ในแอปห้องดีภายใน ${CODE_LIFETIME_MINUTES} นาที และอย่าบอกรหัสนี้กับผู้อื่น`,
        'หากคุณไม่ได้สมัครใช้งานห้องดี ไม่ต้องดำเนินการใด ๆ',
      ],
    },
    en: {
      subject: 'Your Hongdee verification code',
      paragraphs: [
        `Your verification code is ${code}`,
        `Enter it in the Hongdee app within ${CODE_LIFETIME_MINUTES} minutes. Do not share it with anyone.`,
        'If you did not register for Hongdee, you can ignore this e-mail.',
      ],
    },
  });
}

export function buildExistingAccountEmail(recipient: Recipient): EmailMessage {
  return buildEmail(recipient, {
    th: {
      subject: 'คุณมีบัญชีห้องดีอยู่แล้ว',
      paragraphs: [
        'มีการขอสมัครใช้งานห้องดีด้วยอีเมลนี้ แต่อีเมลนี้มีบัญชีอยู่แล้ว จึงไม่ต้องใช้รหัสยืนยัน',
        'โปรดเปิดแอปห้องดีแล้วเข้าสู่ระบบแทน หากจำรหัสผ่านไม่ได้ ให้แตะ “ลืมรหัสผ่าน” ที่หน้าเข้าสู่ระบบ',
        'หากคุณไม่ได้เป็นผู้สมัคร ไม่ต้องดำเนินการใด ๆ บัญชีของคุณไม่มีการเปลี่ยนแปลง',
      ],
    },
    en: {
      subject: 'You already have a Hongdee account',
      paragraphs: [
        'We received a request to register this address. It already has a Hongdee account, so you need no code.',
        'Open the Hongdee app and sign in instead. If you do not remember your password, tap “Forgot password” on the sign-in screen.',
        'If this was not you, you can ignore this e-mail. Your account has not changed.',
      ],
    },
  });
}

export function buildPasswordResetEmail(recipient: Recipient, code: string): EmailMessage {
  return buildEmail(recipient, {
    th: {
      subject: 'ตั้งรหัสผ่านใหม่สำหรับแอปห้องดี',
      paragraphs: [
        `รหัสสำหรับตั้งรหัสผ่านใหม่ของคุณคือ ${code}`,
        `กรอกรหัสนี้ในแอปห้องดีภายใน ${CODE_LIFETIME_MINUTES} นาที และอย่าบอกรหัสนี้กับผู้อื่น`,
        'หากคุณไม่ได้ขอตั้งรหัสผ่านใหม่ ไม่ต้องดำเนินการใด ๆ รหัสผ่านเดิมยังใช้ได้ตามปกติ',
      ],
    },
    en: {
      subject: 'Reset your Hongdee password',
      paragraphs: [
        `Your password reset code is ${code}`,
        `Enter it in the Hongdee app within ${CODE_LIFETIME_MINUTES} minutes. Do not share it with anyone.`,
        'If you did not ask for this code, you can ignore this e-mail. Your password has not changed.',
      ],
    },
  });
}
