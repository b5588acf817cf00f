chapter:
  en: Occupational Safety and Health Ordinance; OSHO; OSH; workplace safety; accident reporting
  zh: 職業安全及健康條例; 職安健; 職安條例; 工作安全; 工業意外
provisions:
  s2:
    en: purpose of OSH law; objectives; protect employees
    zh: 職安健條例目的; 宗旨; 保障僱員
  s3:
    en: meaning of workplace; meaning of occupier; meaning of employee; person responsible for workplace; meaning of serious bodily injury; meaning of dangerous occurrence
    zh: 工作地點定義; 佔用人定義; 僱員定義; 工作地點負責人; 嚴重身體傷害定義; 危險事故定義
  s4:
    en: self-employed; independent contractor; does OSH law apply to freelancers; sole trader; one-man contractor; only as employer or occupier
    zh: 自僱人士; 獨立承辦商; 職安條例是否適用; 自己做自己; 個體戶; 只以僱主或佔用人身分適用
  s5:
    en: Government bound by OSH law; department immune from prosecution; public officer
    zh: 職安條例約束政府; 政府不被檢控; 公職人員
  s6:
    en: employer's general duty; safe workplace and system of work; training and supervision; heat stress and bad weather work; maximum fine $10 million; 2 years jail; what must boss do for staff safety; duty of care; safe equipment; $3 million summary fine
    zh: 僱主一般責任; 確保僱員安全健康; 安全工作系統; 訓練監督; 酷熱中暑; 最高罰款一千萬; 監禁兩年; 老闆安全責任; 用人單位義務; 機械及物質安全; 安全進出; 簡易程序300萬
  s7:
    en: occupier's duty; other employers' workers on premises; building owner or manager; safe access; $10 million fine; landlord liable for contractor's worker; person in control of premises; unsafe plant
    zh: 佔用人責任; 外判工人在處所工作; 業主物管; 安全進出; 罰款一千萬; 承辦商工人喺大廈受傷; 場地控制人; 處所機械物質安全; 監禁
  s8:
    en: employee's safety duty; take care of others; cooperate with employer; fine $150,000; can staff be prosecuted; ignoring safety instruction; reckless 6 months jail
    zh: 僱員安全責任; 照顧他人; 與僱主合作; 罰款15萬; 員工唔跟安全指示; 打工仔會唔會被告; 蓄意罔顧監禁6個月
  s9:
    en: improvement notice; Labour Department order to rectify; deadline; penalty for not complying; received notice from inspector; time to fix; repeated contravention
    zh: 敦促改善通知書; 勞工處要求整改; 限期糾正; 不遵從罰款; 收到改善通知點算; 整改通知書; 重複違例
  s10:
    en: suspension notice; stop work order; imminent risk of death; resume work; lifting the notice; penalty; site shut down after accident; how to restart; machine banned; serious injury risk
    zh: 暫時停工通知書; 停工令; 勞工處勒令停工; 迫切危險; 復工; 違反停工令罰則; 地盤被停工; 點申請復工; 責令停產; 禁用機械; 撤銷通知
  s11:
    en: review of suspension notice; challenge stop work order; apply in 28 days; decision in 14 days; disagree with shutdown; deemed revoked; notice stays in force
    zh: 覆核停工通知書; 反對停工令; 28天內申請; 14天內決定; 不服停工; 申請複議; 逾期未決定視為撤銷; 覆核期間仍要停工
  s12:
    en: appeal suspension notice; Administrative Appeals Board; 28 days; review rejected; overturn stop work order; appeal deadline
    zh: 停工令上訴; 行政上訴委員會; 28天; 覆核失敗; 推翻停工通知; 上訴期限
  s13:
    en: report workplace accident; death or serious injury within 24 hours; written report 7 days; who notifies Labour Department; victim later dies; notify police; how soon to report injury; fatality on site; report contents
    zh: 呈報工作意外; 死亡重傷24小時內; 7天內書面報告; 通知勞工處; 傷者其後死亡; 事故上報; 出意外幾耐要報; 地盤死人; 工傷事故報告時限; 報告內容
  s14:
    en: report dangerous occurrence; 24 hours in writing; no one injured; near miss; crane collapse or fire; incident without casualty; property damage; occupier's deadline
    zh: 呈報危險事故; 24小時內書面; 冇人受傷要唔要報; 冧天秤火警; 無傷亡事故上報; 佔用人報告; 財物損毀; 漏報罰款
  s15:
    en: doctor notifies occupational disease; medical practitioner duty; suspected work illness; who reports work disease; silicosis diagnosis; written form
    zh: 醫生呈報職業病; 通知勞工處; 懷疑職業病; 邊個要報職業病; 診斷後書面呈報; 醫生漏報罰款
  s16:
    en: informal accident inquiry; Labour Department investigation; cause of accident; who investigates site accident; written findings; no injury needed
    zh: 非正式研訊; 勞工處調查意外; 事故成因; 出事後邊個查; 事故調查報告; 無人受傷亦可
  s17:
    en: formal accident inquiry; summon witnesses; evidence on oath; refusing to attend
    zh: 正式研訊; 傳召證人; 宣誓作供; 拒絕出席
  s18:
    en: coroner's inquest; fatal accident; parallel inquiry
    zh: 死因研訊; 致命意外; 不受影響
  s20:
    en: who is an occupational safety officer; designation; labour inspector
    zh: 誰是職業安全主任; 指定人員; 勞工督察
  s21:
    en: inspector's identification; certificate of authority; ask for warrant card
    zh: 職業安全主任證件; 授權證明書; 要求出示
  s22:
    en: inspector entry without warrant; refusing entry; magistrate's warrant; forced entry; can inspector come unannounced; deny access; inspection of workplace
    zh: 勞工處無手令進入; 拒絕入內; 裁判官手令; 強行進入; 可唔可以唔俾勞工處入; 突擊巡查; 搜查令
  s23:
    en: inspector powers on site; seize articles; take samples and photos; check ID; demand records; can officer take equipment away; test plant; medical check with consent
    zh: 巡查權力; 檢取物品; 取樣拍照; 查身份證; 索取紀錄; 勞工處可唔可以攞走嘢; 測試機械; 要求協助
  s24:
    en: must answer Labour Department questions; request for information; self-incrimination; false answers; right to silence; refuse to give statement; misleading officer
    zh: 勞工處索取資料; 可否拒答; 自證其罪; 虛假資料; 有冇權保持緘默; 落口供; 講大話罰款
  s25:
    en: post notice at workplace; officer requires display; 12 months
    zh: 在工作地點展示告示; 主任要求張貼; 12個月
  s26:
    en: obstructing safety inspector; threatening officer; fine and jail; blocking inspection; resisting or delaying; 6 months
    zh: 妨礙職業安全主任; 恐嚇勞工處人員; 阻差辦公; 阻撓執法; 唔俾巡查; 罰款監禁6個月
  s27:
    en: fake labour inspector; impersonating safety officer; penalty
    zh: 冒充職業安全主任; 假扮勞工處人員; 罰則
  s29:
    en: complainant identity confidential; anonymous safety complaint; trade secrets; officer disclosure; will boss know who complained; informant name; reason for visit
    zh: 投訴人身份保密; 匿名舉報; 商業秘密; 公職人員洩密; 老闆會唔會知邊個投訴; 不得透露舉報人; 巡查原因
  s30:
    en: misusing safety equipment; tampering; removing safety devices; fine; disabling guard; damaging protective gear; reckless interference
    zh: 干擾安全設備; 誤用; 擅拆安全裝置; 罰款; 整壞安全設施; 拆護罩; 濫用防護用品
  s31:
    en: charging workers for PPE; who pays for safety equipment; deduct helmet cost; must worker buy own harness; free protective equipment; safety shoes cost
    zh: 向僱員收安全裝備費; 邊個俾錢; 扣錢買安全帽; 勞保用品收費; 安全鞋要自己買; 免費提供防護裝備; 僱主不得收費
  s32:
    en: stopping first aid; preventing ambulance call; delaying help to injured worker; told not to call 999; obstruct rescue; intimidation
    zh: 阻止救援; 唔俾叫白車; 延誤傷者急救; 唔准報警; 妨礙搶救; 恐嚇; 罰款監禁
  s33:
    en: director liability under OSH law; manager personally prosecuted; partner; neglect; boss jailed for accident; senior management; consent or connivance
    zh: 董事職安刑責; 經理個人責任; 合夥人; 縱容疏忽; 老闆個人被告; 管理層坐監; 公司秘書
  s34:
    en: who brings OSH prosecution; safety officer prosecutes; magistrates' court
    zh: 職安檢控; 職業安全主任提控; 裁判法院
  s34A:
    en: OSH prosecution time limit; 9 months; summons deadline; how long after accident can they charge; limitation period; time bar
    zh: 職安檢控期限; 9個月; 幾耐內出傳票; 意外後幾耐唔告得; 起訴時效; 犯罪日起計
  s35:
    en: summons contents; occupier unnamed; no need to plead practicability
    zh: 傳票內容; 毋須指名佔用人; 毋須聲稱切實可行
  s36:
    en: Commissioner's statement as evidence; official records; admissibility
    zh: 處長陳述書作證據; 官方紀錄; 可接納
  s37:
    en: proving employment relationship; who is the employer; evidence
    zh: 僱傭關係證據; 誰是僱主; 證明受僱
  s38:
    en: burden of proof on defendant; reasonably practicable defence; reasonable steps; who must prove; could not do more; onus
    zh: 被告舉證責任; 合理地切實可行抗辯; 合理步驟; 邊個要證明; 已經盡力; 不切實可行
  s39:
    en: double jeopardy; charged under both ordinances; same act
    zh: 一罪不兩審; 兩條條例重複檢控; 同一作為
  s39A:
    en: convicted employer discloses turnover; tax return; financial information order
    zh: 被定罪僱主交營業額; 報稅表; 財務資料命令
  s39B:
    en: fine reflects business size; turnover in sentencing; amount of OSH fine
    zh: 罰款按經營規模; 量刑考慮營業額; 釐定罰款
  s40:
    en: issuing workplace codes of practice; where to inspect codes; effective date
    zh: 發出工作守則; 查閱守則; 生效日期
  s41:
    en: is workplace code legally binding; breach of code; evidence in court; is guidance compulsory; not an offence by itself; civil or criminal liability
    zh: 工作守則法律效力; 違反守則是否犯法; 呈堂證據; 唔跟指引有咩後果; 守則是否強制; 民事刑事責任
  s42:
    en: power to make OSH regulations; subjects covered; Commissioner
    zh: 訂立職安規例權力; 規管範圍; 處長
  s44:
    en: exemption from OSH requirement; waiver conditions; register of exemptions; apply for waiver; cannot comply; revocation
    zh: 豁免職安規定; 豁免條件; 豁免登記冊; 做唔到可唔可以申請豁免; 不切實可行; 撤銷豁免
  s45:
    en: duty shared by several parties; one complies for all; overlapping duties
    zh: 多人負同一責任; 一人遵從即可; 責任重疊
  s46:
    en: conflict between OSHO and FIUO rules; which prevails; inconsistent codes
    zh: 職安規例與工廠規例抵觸; 以何者為準; 守則不一致
  s47:
    en: serving OSH notices; registered post; delivery to company
    zh: 送達職安文件; 掛號郵遞; 交予公司
  sch1:
    en: list of dangerous occurrences; reportable incidents; collapse explosion fire; overturning
    zh: 危險事故清單; 須呈報事故; 倒塌爆炸火警; 翻側
  sch1_s1:
    en: grinding wheel bursts; disc shatters; reportable occurrence
    zh: 砂輪爆裂; 磨碟碎裂; 危險事故
  sch1_s2:
    en: crane collapse; hoist failure; reportable occurrence
    zh: 起重機倒塌; 冧天秤; 吊機故障; 危險事故
  sch1_s3:
    en: workplace fire or explosion; work stopped; reportable occurrence
    zh: 工作地點火警爆炸; 地盤火燭; 危險事故
  sch1_s4:
    en: short circuit; electrical failure with fire; reportable occurrence
    zh: 電力短路; 電器故障起火; 危險事故
  sch1_s5:
    en: gas cylinder explosion; air receiver burst; reportable occurrence
    zh: 氣樽爆炸; 壓力容器; 危險事故
  sch1_s6:
    en: wall or floor collapse; structural collapse; reportable occurrence
    zh: 牆壁樓板倒塌; 結構坍塌; 危險事故
  sch1_s7:
    en: quarry face collapse; embankment failure; reportable occurrence
    zh: 石礦場崩塌; 堤壆倒塌; 危險事故
  sch1_s8:
    en: excavator overturns; lorry or dumper collision; reportable occurrence
    zh: 挖泥機翻側; 泥頭車碰撞; 危險事故
  sch2:
    en: notifiable occupational diseases list; silicosis; asbestos disease; occupational deafness; decompression sickness; tendon inflammation
    zh: 須呈報職業病清單; 矽肺病; 石棉沉着病; 職業性失聰; 減壓病; 腱鞘炎
