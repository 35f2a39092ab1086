import {createRejection, isRejectedRegistration} from './customers';
import {createOrderRejection} from './orders';

/** What the server's worker and the ERP do with pushed records. */
export class InMemoryErp {
  /** While true, pushed records stay pending until `processSubmissions` is called. */
  isPaused = false;
  /** When set, the ERP refuses every submission with these words. */
  rejectReason = null;
  nextNumber = 10520;

  constructor(database) {
    this.database = database;
    // The demo's pending customers are under review and stay pending.
    this.heldCustomerIds = database
      .list('customer')
      .filter(row => !row.erpCode)
      .map(row => row.id);
  }

  processSubmissions() {
    const {database} = this;
    for (const customer of database.list('customer')) {
      if (customer.pendingEdit) {
        this.processEdit(customer);
      } else if (
        !customer.erpCode &&
        !isRejectedRegistration(customer) &&
        !this.heldCustomerIds.includes(customer.id)
      ) {
        this.processRegistration(customer);
      }
    }
    database
      .list('order')
      .filter(order => order.status === 'submitted')
      .forEach(order => this.processOrder(order));
    for (const {id} of database
      .list('mirrorEmail')
      .filter(email => email.status === 'queued')) {
      database.save('mirrorEmail', {
        id,
        status: 'sent',
        sentAt: new Date().toISOString(),
      });
    }
  }

  /** A change made in the ERP, such as `{status: 'blocked'}`. It advances `erpVersion`. */
  changeCustomer(id, changes) {
    const {erpVersion, pendingEdit, rejection} = this.database.get(
      'customer',
      id,
    );
    const conflict =
      pendingEdit &&
      createRejection(
        pendingEdit.userId,
        {code: 'customer_changed_in_erp'},
        pendingEdit.changes,
      );
    this.database.save('customer', {
      id,
      ...changes,
      erpVersion: erpVersion + 1,
      pendingEdit: null,
      rejection: conflict ?? rejection,
    });
  }

  getViolation() {
    return (
      this.rejectReason && {code: 'erp_rejected', reason: this.rejectReason}
    );
  }

  processRegistration({id, createdBy}) {
    const violation = this.getViolation();
    const outcome = violation
      ? {rejection: createRejection(createdBy, violation)}
      : {erpCode: `C-${id.slice(0, 8)}`, status: 'active'};
    this.database.save('customer', {id, ...outcome});
  }

  processEdit({id, pendingEdit: {userId, changes}}) {
    const violation = this.getViolation();
    const outcome = violation
      ? {rejection: createRejection(userId, violation, changes)}
      : changes;
    this.database.save('customer', {id, ...outcome, pendingEdit: null});
  }

  processOrder({id, customerId, total}) {
    const customer = this.database.get('customer', customerId);
    const {erpCode, rejection} = customer;
    if (!erpCode && !isRejectedRegistration(customer)) {
      return;
    }
    const violation = erpCode
      ? this.getViolation()
      : {
          code: 'customer_rejected',
          params: {customerRejectCode: rejection.code},
        };
    const outcome = violation
      ? createOrderRejection(violation)
      : {
          status: 'received',
          erpNumber: String(this.nextNumber++),
          erpTotal: total,
          receivedAt: new Date().toISOString(),
        };
    this.database.save('order', {id, ...outcome});
  }
}
