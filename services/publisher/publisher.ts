/** What users are told about whoever publishes this build. */
export interface Publisher {
    supportEmail: string;
    termsUrl: string;
    privacyUrl: string;
    /** The company whose model the relay calls, as users are told it. */
    modelProvider: string;
}
