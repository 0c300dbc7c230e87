import { nanoid } from '@reduxjs/toolkit';
import type { LocalFile } from '../../platform/types';
import type { CreateArgs } from '../../services/api/requests';
import {
  OTHER_PURPOSE,
  type Schemas,
  type Visit,
} from '../../services/api/types';
import type { ValidCheckInValues } from './checkInForm';
import type { SaveVisitor } from './visitor/visitorWriter';

export interface CheckInOperations {
  saveVisitor: SaveVisitor;
  captureSignature(): Promise<LocalFile>;
  uploadFile(file: LocalFile): Promise<Schemas['UploadedFile']>;
  deleteFile(file: LocalFile): Promise<void>;
  createVisit(args: CreateArgs<Schemas['CreateVisitRequest']>): Promise<Visit>;
}

/** Returns the function that saves one form's check-in. Calling it again after a failure reuses the finished steps. */
export function createCheckInWriter(operations: CheckInOperations) {
  const signaturePathsByDrawing = new Map<string, string>();
  const idempotencyKeysByBody = new Map<string, string>();

  async function uploadSignature({ strokes }: ValidCheckInValues) {
    const drawing = JSON.stringify(strokes);
    const uploadedPath = signaturePathsByDrawing.get(drawing);
    if (uploadedPath) {
      return uploadedPath;
    }
    const file = await operations.captureSignature();
    try {
      const { path } = await operations.uploadFile(file);
      signaturePathsByDrawing.set(drawing, path);
      return path;
    } finally {
      await operations.deleteFile(file);
    }
  }

  // The key follows the request and not the form, so that correcting a name after a lost response adds no visit.
  function getIdempotencyKey(body: Schemas['CreateVisitRequest']) {
    const serializedBody = JSON.stringify(body);
    const key = idempotencyKeysByBody.get(serializedBody) ?? nanoid();
    idempotencyKeysByBody.set(serializedBody, key);
    return key;
  }

  return async function saveCheckIn(values: ValidCheckInValues) {
    // The capture comes first, while the pad still shows the strokes that were validated.
    const signaturePath = await uploadSignature(values);
    const visitorId = await operations.saveVisitor(values);
    const body = {
      visitorId,
      signaturePath,
      purpose:
        values.purpose === OTHER_PURPOSE ? values.otherPurpose : values.purpose,
      hostId: values.hostId,
      department: values.department,
      partySize: values.partySize,
      notes: values.notes,
      guestId: values.guestId ?? undefined,
      noticeId: values.signedNotice?.id,
    };
    return operations.createVisit({
      body,
      idempotencyKey: getIdempotencyKey(body),
    });
  };
}
