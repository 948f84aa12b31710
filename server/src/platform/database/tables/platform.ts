export interface IdempotencyKeyRow {
  company_id: string;
  key_digest: string;
  body_digest: string;
  record_id: string;
  created_at: number;
}

export interface QueuedMailRow {
  id: string;
  recipient: string;
  subject: string;
  body: string;
  attempts: number;
  next_attempt_at: number;
}

export interface PlatformTables {
  idempotency_keys: IdempotencyKeyRow;
  queued_mail: QueuedMailRow;
  migrations: { name: string };
}
