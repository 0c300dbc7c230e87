import { nanoid } from '@reduxjs/toolkit';
import type { LocalFile } from '../../../platform/types';
import type { CreateArgs, UpdateArgs } from '../../../services/api/requests';
import type { Schemas, Visitor } from '../../../services/api/types';
import { getPhoneDigits } from '../../../utils/phone';
import { buildVisitorValues, type ValidVisitorValues } from './visitorForm';

type VisitorDetails = Omit<Schemas['CreateVisitorRequest'], 'allowSharedPhone'>;

export interface VisitorOperations {
  uploadFile(file: LocalFile): Promise<Schemas['UploadedFile']>;
  createVisitor(
    args: CreateArgs<Schemas['CreateVisitorRequest']>,
  ): Promise<Visitor>;
  updateVisitor(
    args: UpdateArgs<Schemas['UpdateVisitorRequest']>,
  ): Promise<Visitor>;
}

/** Creates or updates the visitor, and resolves to their ID. */
export type SaveVisitor = (values: ValidVisitorValues) => Promise<string>;

/**
 * Returns the function that saves one form's visitor. However many attempts fail or lose their
 * response, it creates at most one visitor, who ends with the values of the last attempt.
 */
export function createVisitorWriter(
  operations: VisitorOperations,
): SaveVisitor {
  const idempotencyKey = nanoid();
  const photoPathsByUri = new Map<string, string>();
  // The server may hold any of these, since a request can fail after it has been applied.
  const attemptedDetails: VisitorDetails[] = [];
  let createdVisitor: Visitor | undefined;

  async function uploadPhoto(file: LocalFile) {
    const path =
      photoPathsByUri.get(file.uri) ?? (await operations.uploadFile(file)).path;
    photoPathsByUri.set(file.uri, path);
    return path;
  }

  async function createVisitorOnce(body: Schemas['CreateVisitorRequest']) {
    createdVisitor ??= await operations.createVisitor({ body, idempotencyKey });
    return createdVisitor;
  }

  return async function saveVisitor(values) {
    const { existingVisitor, idPhotoFile } = values;
    const details = {
      phone: values.phone,
      name: values.name,
      email: values.email,
      company: values.company,
      idType: values.idType,
      idNumber: values.idNumber,
      idPhotoPath: idPhotoFile
        ? await uploadPhoto(idPhotoFile)
        : values.idPhotoPath,
    };
    const allowSharedPhone =
      values.sharedPhoneDigits === getPhoneDigits(values.phone);
    const changes = findChanges(
      details,
      existingVisitor
        ? [buildVisitorValues(existingVisitor), ...attemptedDetails]
        : attemptedDetails,
    );
    attemptedDetails.push(details);

    const { id } =
      existingVisitor ??
      (await createVisitorOnce({ ...details, allowSharedPhone }));
    if (Object.values(changes).some(value => value !== undefined)) {
      await operations.updateVisitor({
        id,
        body: { ...changes, allowSharedPhone },
      });
    }
    return id;
  };
}

/** Returns the fields of `details` that differ from any of `versions`. Omitting the others preserves a colleague's edits. */
function findChanges(details: VisitorDetails, versions: VisitorDetails[]) {
  const getChange = <Name extends keyof VisitorDetails>(name: Name) =>
    versions.some(version => version[name] !== details[name])
      ? details[name]
      : undefined;
  return {
    phone: getChange('phone'),
    name: getChange('name'),
    email: getChange('email'),
    company: getChange('company'),
    idType: getChange('idType'),
    idNumber: details.idNumber === '' ? undefined : getChange('idNumber'),
    idPhotoPath: getChange('idPhotoPath'),
  };
}
