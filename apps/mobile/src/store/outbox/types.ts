import type {
  ExchangeResponse,
  ExtractRequest,
  FieldError,
  SaveRequest,
  WriteResponse,
} from '@/services/api/types';

export type OutboxRequest = { id: string; circleId: string } & (
  | { kind: 'message'; body: ExtractRequest }
  | { kind: 'save'; body: SaveRequest }
  | { kind: 'discard'; messageId: string }
);

export interface OutboxRejection {
  code: string;
  fieldErrors: FieldError[];
}

export type OutboxItem = OutboxRequest & {
  sequence: number;
  /** Set once the server has refused the request. The item stays until the user acts on it. */
  rejection?: OutboxRejection;
};

export type OutboxItemOfKind<Kind extends OutboxItem['kind']> = Extract<OutboxItem, { kind: Kind }>;

export type Delivery = { circleId: string } & (
  | { kind: 'message'; response: ExchangeResponse }
  | { kind: 'save'; body: SaveRequest; response: WriteResponse }
  | { kind: 'discard'; messageId: string }
);
