export type Flag = 0 | 1;

export interface VoidColumns {
  voided_at: string | null;
  void_reason: string | null;
  void_device_code: string | null;
}
