import { useState } from 'react';
import { useUploadFileMutation } from '../../../services/api/filesApi';
import {
  useCreateVisitorMutation,
  useUpdateVisitorMutation,
} from '../../../services/api/visitorsApi';
import { createVisitorWriter, type SaveVisitor } from './visitorWriter';

/** Returns a visitor writer that lasts as long as the calling screen. */
export function useSaveVisitor(): SaveVisitor {
  const [uploadFile] = useUploadFileMutation();
  const [createVisitor] = useCreateVisitorMutation();
  const [updateVisitor] = useUpdateVisitorMutation();
  const [saveVisitor] = useState(() =>
    createVisitorWriter({
      uploadFile: file => uploadFile(file).unwrap(),
      createVisitor: args => createVisitor(args).unwrap(),
      updateVisitor: args => updateVisitor(args).unwrap(),
    }),
  );
  return saveVisitor;
}
