// The two steps of signing in: request a code for an address, then verify it.
import { emailSchema, signInCodeSchema } from "@kilosnap/core/api/auth";
import { useMutation } from "@tanstack/react-query";
import type { z } from "zod";
import { INLINE_ERROR_META } from "../../query/queryClient";
import { signIn } from "../../services/auth/auth.service";
import { UserFacingError } from "../../services/errors";
import { useAdapters } from "../useAdapters";

function parseField(schema: z.ZodType<string>, text: string, userMessage: string): string {
  const result = schema.safeParse(text);
  if (!result.success) throw new UserFacingError(result.error.message, userMessage);
  return result.data;
}

/** The mutation takes the address as typed and resolves to its normalised form. */
export function useRequestCode() {
  const { backend } = useAdapters();
  return useMutation({
    meta: INLINE_ERROR_META,
    async mutationFn(typedEmail: string) {
      const email = parseField(emailSchema, typedEmail, "That doesn’t look like an e-mail address.");
      await backend.requestCode(email);
      return email;
    },
  });
}

export function useVerifyCode(email: string) {
  const adapters = useAdapters();
  return useMutation({
    meta: INLINE_ERROR_META,
    async mutationFn(typedCode: string) {
      await signIn(adapters, email, parseField(signInCodeSchema, typedCode, "The code has six digits."));
    },
  });
}
