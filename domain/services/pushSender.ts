import type { PushPlatform } from '@/domain/users/types';

export interface PushMessage {
  token: string;
  platform: PushPlatform;
  title: string;
  body: string;
  data: Record<string, string>;
}

export type PushOutcome = 'sent' | 'unregistered' | 'failed';

export interface PushSender {
  sendPush(message: PushMessage): Promise<PushOutcome>;
}
