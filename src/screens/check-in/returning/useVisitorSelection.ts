import { useRef, useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import type { Visitor } from '../../../services/api/types';
import {
  buildVisitorValues,
  EMPTY_VISITOR_VALUES,
  visitorSchema,
  type VisitorFormValues,
} from '../visitor/visitorForm';

/** Switches the form between a new visitor and an existing one, whose fields start collapsed. */
export function useVisitorSelection() {
  const form = useFormContext<VisitorFormValues>();
  const existingVisitor = useWatch({
    control: form.control,
    name: 'existingVisitor',
  });
  const [isExpanded, setIsExpanded] = useState(false);
  const enteredValuesRef = useRef(EMPTY_VISITOR_VALUES);

  function replaceValues(values: Partial<VisitorFormValues>) {
    form.setValues(values, { shouldDirty: true });
    form.clearErrors(visitorSchema.keyof().options);
  }

  function selectVisitor(visitor: Visitor) {
    const enteredValues = form.getValues();
    const values = buildVisitorValues(visitor, enteredValues);
    if (!existingVisitor) {
      enteredValuesRef.current = enteredValues;
    }
    replaceValues(values);
    // The collapsed card could show neither a new ID nor a field's error.
    setIsExpanded(
      values.idNumber !== '' ||
        values.idPhotoFile !== null ||
        !visitorSchema.safeParse(values).success,
    );
  }

  /** Restores the details that were typed before `selectVisitor`. */
  function deselectVisitor() {
    const { phone, name, email, company, idType } = enteredValuesRef.current;
    replaceValues({
      existingVisitor: null,
      idPhotoPath: '',
      phone,
      name,
      email,
      company,
      idType,
    });
  }

  return {
    existingVisitor,
    isCollapsed: existingVisitor !== null && !isExpanded,
    expandFields: () => setIsExpanded(true),
    selectVisitor,
    deselectVisitor,
  };
}
