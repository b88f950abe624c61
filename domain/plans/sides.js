/** A template knows no left or right: the therapist names the treated side on using it. */
export const TEMPLATE_SIDES = ['treated', 'other'];
