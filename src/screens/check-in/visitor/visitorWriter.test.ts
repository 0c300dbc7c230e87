import type { Visitor } from '../../../services/api/types';
import { buildVisitorValues } from './visitorForm';
import { createVisitorWriter } from './visitorWriter';

const visitor: Visitor = {
  id: 'visitor-1',
  name: 'Meera Iyer',
  phone: '+44 7700 900123',
  phoneNorm: '447700900123',
  company: 'Northwind',
  idType: 'passport',
  idNumberMasked: '••••4821',
  visitCount: 1,
  lastVisitAt: '2027-01-07T10:00:00Z',
  createdBy: 'user-1',
};
const existingValues = buildVisitorValues(visitor);
const newValues = {
  ...existingValues,
  existingVisitor: null,
  idNumber: 'X0004821',
};

function createTestWriter() {
  const operations = {
    uploadFile: jest.fn().mockResolvedValue({ path: 'photo.jpg' }),
    createVisitor: jest.fn().mockResolvedValue(visitor),
    updateVisitor: jest.fn().mockResolvedValue(visitor),
  };
  return { ...operations, saveVisitor: createVisitorWriter(operations) };
}

it('sends no update for an unchanged visitor', async () => {
  const { saveVisitor, updateVisitor } = createTestWriter();

  await saveVisitor(existingValues);

  expect(updateVisitor).not.toHaveBeenCalled();
});

it('updates only the changed fields', async () => {
  const { saveVisitor, updateVisitor } = createTestWriter();

  await saveVisitor({ ...existingValues, company: '' });

  expect(updateVisitor).toHaveBeenCalledWith({
    id: visitor.id,
    body: { company: '', allowSharedPhone: false },
  });
});

it('reverts an edit whose response was lost', async () => {
  const { saveVisitor, updateVisitor } = createTestWriter();
  updateVisitor.mockRejectedValueOnce(new Error('timeout'));
  await expect(
    saveVisitor({ ...existingValues, company: 'Southgate' }),
  ).rejects.toThrow('timeout');

  await saveVisitor(existingValues);

  expect(updateVisitor).toHaveBeenLastCalledWith({
    id: visitor.id,
    body: { company: 'Northwind', allowSharedPhone: false },
  });
});

it('updates the created visitor with a corrected ID number', async () => {
  const { saveVisitor, createVisitor, updateVisitor } = createTestWriter();
  await saveVisitor(newValues);

  await saveVisitor({ ...newValues, idNumber: 'X0004822' });

  expect(createVisitor).toHaveBeenCalledTimes(1);
  expect(updateVisitor).toHaveBeenCalledWith({
    id: visitor.id,
    body: { idNumber: 'X0004822', allowSharedPhone: false },
  });
});

it('does not allow sharing a number other than the confirmed one', async () => {
  const { saveVisitor, createVisitor } = createTestWriter();

  await saveVisitor({ ...newValues, sharedPhoneDigits: '442079460000' });

  expect(createVisitor.mock.lastCall[0].body.allowSharedPhone).toBe(false);
});
