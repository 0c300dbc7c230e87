import { useState } from 'react';
import { usePlatform } from '../../platform/PlatformContext';
import { useUploadFileMutation } from '../../services/api/filesApi';
import { useCreateVisitMutation } from '../../services/api/visitsApi';
import { createCheckInWriter } from './checkInWriter';
import type { PaperRef } from './signature/SignaturePad';
import { PAD_SIZE } from './signature/strokes';
import { useSaveVisitor } from './visitor/useSaveVisitor';

const SIGNATURE_IMAGE_SIZE = {
  width: PAD_SIZE.width * 3,
  height: PAD_SIZE.height * 3,
};

/** Returns a check-in writer that lasts as long as the calling screen, and the ID of the visitor that it has created. */
export function useSaveCheckIn(paperRef: PaperRef) {
  const { files, viewCapture } = usePlatform();
  const saveVisitor = useSaveVisitor();
  const [uploadFile] = useUploadFileMutation();
  const [createVisit] = useCreateVisitMutation();
  const [createdVisitorId, setCreatedVisitorId] = useState<string>();
  const [saveCheckIn] = useState(() =>
    createCheckInWriter({
      saveVisitor: async values => {
        const visitorId = await saveVisitor(values);
        if (!values.existingVisitor) {
          setCreatedVisitorId(visitorId);
        }
        return visitorId;
      },
      captureSignature: () =>
        viewCapture.captureView(paperRef, SIGNATURE_IMAGE_SIZE),
      uploadFile: file => uploadFile(file).unwrap(),
      deleteFile: file => files.deleteFile(file),
      createVisit: args => createVisit(args).unwrap(),
    }),
  );
  return { saveCheckIn, createdVisitorId };
}
