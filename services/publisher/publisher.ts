/** Where to reach whoever publishes this build. */
export interface Publisher {
    supportEmail: string;
    termsUrl: string;
    privacyUrl: string;
}
