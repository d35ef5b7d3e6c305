import { audit } from '../core/audit';
import type { Handlers } from '../core/context';

export const branchHandlers = {
  async 'branches.update'(context, input) {
    const { db, branch } = context;
    await db
      .updateTable('branches')
      .set({
        mealCardBrands: JSON.stringify(input.mealCardBrands ?? branch.mealCardBrands),
        quickNotes: JSON.stringify(input.quickNotes ?? branch.quickNotes),
        holdLaterCourses: input.holdLaterCourses,
      })
      .where('id', '=', branch.id)
      .execute();
    await audit(context, { action: 'settingsChanged', detail: branch.name });
    return {};
  },
} satisfies Partial<Handlers>;
