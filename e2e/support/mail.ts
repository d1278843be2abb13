import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

import { PYTHON_PATH, SERVER_DIRECTORY } from '@/dev/serverCommands';

import { MAIL_DIRECTORY } from './environment';

export interface ReceivedMail {
  sender: string;
  replyTo: string | null;
  subject: string;
  text: string;
  /** The attached PDF's text, with each run of white space as one space. */
  pdfText: string | null;
  pdfImageCount: number;
}

/** Returns what the local SMTP server has received for `recipient`, oldest first. */
export async function readMail(recipient: string): Promise<ReceivedMail[]> {
  const scriptPath = path.join(SERVER_DIRECTORY, 'dev/read_mail.py');
  const scriptArguments = [scriptPath, MAIL_DIRECTORY, recipient];
  const { stdout } = await promisify(execFile)(PYTHON_PATH, scriptArguments);
  return JSON.parse(stdout) as ReceivedMail[];
}
