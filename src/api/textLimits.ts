/** The maxLength of request fields in the OpenAPI file, which the generated types leave out. A test compares them. */
export const TEXT_LIMITS = { learnerText: 4000, question: 500, reportComment: 1000 };
