import { zodResolver } from '@hookform/resolvers/zod'
import type { WatchSettings } from '@southerly/core'
import { router, useNavigation } from 'expo-router'
import { usePreventRemove, type NavigationAction } from 'expo-router/react-navigation'
import { useEffect, useState, type ReactNode } from 'react'
import { Controller, useForm, useWatch } from 'react-hook-form'
import type { NamedLocation } from '@/lib/places/describe-location'
import { placeFormSchema, type PlaceFormValues } from '@/lib/places/place-form'
import { Button } from '../Button'
import { ConfirmDialog } from '../ConfirmDialog'
import { KeyboardInsetView } from '../KeyboardInsetView'
import { DetailScreen, ScreenScrollView } from '../Screen'
import { ActionBar } from './ActionBar'
import { LocationField } from './LocationField'
import { NameField } from './NameField'
import { PinStep } from './PinStep'
import { PlaceSearch } from './PlaceSearch'

interface WatchControls extends Pick<PlaceFormValues, 'point'> {
  value: WatchSettings
  onChange(changes: Partial<WatchSettings>): void
}

interface PlaceFormProps {
  /** In `add` mode the name follows the location until the user types one. */
  mode: 'add' | 'edit'
  /** A field follows these, as they change on another screen, until the user edits it. */
  defaultValues: PlaceFormValues
  /** Shown above the fields. */
  notice?: ReactNode
  /** Renders the fields below the location. */
  children(watchControls: WatchControls): ReactNode
  /** Resolves to whether `values` were stored. */
  onSave(values: PlaceFormValues): Promise<boolean>
}

/** The form of Add and Edit Place. Search and the map are steps of this screen, so its values persist. */
export function PlaceForm({
  mode,
  defaultValues,
  notice,
  children,
  onSave,
}: PlaceFormProps): ReactNode {
  const navigation = useNavigation()
  const { control, formState, getValues, handleSubmit, setValue } = useForm({
    values: defaultValues,
    resetOptions: { keepDirtyValues: true },
    mode: 'onChange',
    resolver: zodResolver(placeFormSchema),
  })
  const { isDirty, isSubmitting } = formState
  const [point, watch] = useWatch({ control, name: ['point', 'watch'] })
  const [step, setStep] = useState<'fields' | 'search' | 'pin'>('fields')
  const [isNameSuggested, setIsNameSuggested] = useState(mode === 'add')
  const [isSaved, setIsSaved] = useState(false)
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null)

  usePreventRemove(!isSaved && (isDirty || step !== 'fields'), ({ data }) => {
    if (step === 'fields') setBlockedAction(data.action)
    else setStep('fields')
  })

  // Navigates after the render in which `usePreventRemove` stops blocking.
  useEffect(() => {
    if (!isSaved) return
    if (mode === 'add') router.dismissAll()
    else router.back()
  }, [isSaved, mode])

  const submitForm = handleSubmit(async (values) => setIsSaved(await onSave(values)))

  function changeLocation({ name, lat, lon }: NamedLocation): void {
    setValue('point', { lat, lon }, { shouldDirty: true })
    if (isNameSuggested) setValue('name', name, { shouldDirty: true, shouldValidate: true })
    setStep('fields')
  }

  function changeWatch(changes: Partial<WatchSettings>): void {
    setValue('watch', { ...getValues('watch'), ...changes }, { shouldDirty: true })
  }

  function closeDiscardDialog(isConfirmed: boolean): void {
    setBlockedAction(null)
    if (isConfirmed && blockedAction) navigation.dispatch(blockedAction)
  }

  if (step === 'pin') return <PinStep initialPoint={point} onSelect={changeLocation} />
  if (step === 'search') {
    return (
      <DetailScreen title="Change location">
        <PlaceSearch onSelect={changeLocation} onDropPin={() => setStep('pin')} />
      </DetailScreen>
    )
  }
  return (
    <DetailScreen title={mode === 'add' ? 'Add place' : 'Edit place'}>
      <KeyboardInsetView>
        <ScreenScrollView>
          {notice}
          <Controller
            control={control}
            name="name"
            render={({ field, fieldState }) => (
              <NameField
                ref={field.ref}
                value={field.value}
                error={fieldState.error?.message}
                onChange={(name) => {
                  setIsNameSuggested(false)
                  field.onChange(name)
                }}
              />
            )}
          />
          <LocationField
            point={point}
            radiusKm={watch.radiusKm}
            onSearch={() => setStep('search')}
            onMovePin={() => setStep('pin')}
          />
          {children({ point, value: watch, onChange: changeWatch })}
        </ScreenScrollView>
        <ActionBar>
          <Button label="Save" isBusy={isSubmitting || isSaved} onPress={submitForm} />
        </ActionBar>
      </KeyboardInsetView>
      {blockedAction && (
        <ConfirmDialog
          title="Discard changes?"
          message="Your changes to this place have not been saved."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          onClose={closeDiscardDialog}
        />
      )}
    </DetailScreen>
  )
}
